import {EICAR} from '../fakes/server/virusScanner.js';
import {createPdf} from './createPdf.js';
import {createLoftImage} from './images.js';

export const CONTACTS = {
  jonas: {name: 'Jonas Weber', address: 'jonas@weberhaus.example'},
  elena: {name: 'Elena Rossi', address: 'elena@rossistudio.example'},
  sam: {name: 'Sam Achebe', address: 'sam@achebecoffee.example'},
  hannah: {name: 'Hannah Brooks', address: 'hannah@brooksandco.example'},
  oakline: {name: 'Oakline Timber', address: 'orders@oakline.example'},
};

function renderProduct(consoleUrl, timberName, title, description) {
  return `<td width="50%" valign="top" style="padding:0 16px">
    <img src="${consoleUrl}/images/${timberName}.png" width="312" height="130" alt="${title}">
    <h3 style="margin:12px 0 4px">${title}</h3><p style="margin:0">${description}</p>
  </td>`;
}

export function createNewsletter({consoleUrl}) {
  return {
    from: {name: 'The Grain by Oakline', address: 'news@oakline.example'},
    subject: 'New this month: wide-plank European oak',
    html: `<body style="margin:0;background:#F6F1E9">
      <table width="720" align="center" cellpadding="0" cellspacing="0" style="background:#FFFFFF;color:#3B2F22;font:20px/1.5 Georgia,serif">
        <tr><td><img src="${consoleUrl}/images/oak.png" width="720" height="300" alt="European oak boards"></td></tr>
        <tr><td style="padding:32px">
          <h1 style="margin:0 0 12px">Wider boards, fewer joins</h1>
          <p>Our first delivery of 12-inch European oak has left the kiln. Trade customers save 10% until the end of the month.</p>
          <a href="https://oakline.example/oak" style="display:inline-block;padding:14px 28px;background:#2F4A36;color:#FFFFFF;text-decoration:none">See the range</a>
        </td></tr>
        <tr><td style="padding:0 16px 32px"><table cellpadding="0" cellspacing="0"><tr>
          ${renderProduct(consoleUrl, 'walnut', 'American walnut', 'Back in stock in every thickness.')}
          ${renderProduct(consoleUrl, 'ash', 'White ash', 'Straight, pale and ready for paint or oil.')}
        </tr></table></td></tr>
        <tr><td align="center" style="padding:24px;background:#2F4A36;color:#FFFFFF;font-size:16px">Oakline Timber · 4 Sawmill Road</td></tr>
      </table></body>`,
  };
}

export function createInquiry() {
  return {
    from: {name: 'Chloé Marchand', address: 'chloe@marchand.example'},
    subject: 'Built-in wardrobes for an attic bedroom',
    text: 'Hello,\n\nElena Rossi recommended you. We have an attic bedroom with sloping walls and would love wardrobes along one side, about 13 feet in all.\n\nCould someone come and measure next week?\n\nKind regards,\nChloé',
  };
}

export function createShippingNotice() {
  const deliveryNote = createPdf('Delivery note 5521', [
    ['Oak panel, 96 x 24 in', '12'],
    ['Oak edging, 10 ft', '8'],
    ['Hardwax oil, 1 gal', '2'],
  ]);
  return {
    from: CONTACTS.oakline,
    replyTo: {name: 'Oakline Dispatch', address: 'dispatch@oakline.example'},
    subject: 'Your order has shipped',
    text: 'Twelve oak panels arrive on Wednesday between 8 and 11. The driver will call 30 minutes ahead.\n\nTrack it at https://oakline.example/track/5521\n\nOakline Timber',
    attachments: [{filename: 'Delivery note 5521.pdf', content: deliveryNote}],
  };
}

export function createPhotoMessage() {
  return {
    subject: 'Photos from the loft',
    html: '<p>The light in the afternoon is exactly what we hoped for. The shelves and the window seat went in today:</p><p><img src="cid:loft@photos.example" width="600" alt="The loft"></p><p>One more coat of oil and it’s done.</p>',
    attachments: [
      {
        filename: 'loft.png',
        cid: 'loft@photos.example',
        content: createLoftImage(),
      },
    ],
  };
}

export function createInfectedMessage() {
  return {
    from: {name: 'Dale Plumbing', address: 'office@daleplumbing.example'},
    subject: 'Site photos from Mill Lane',
    text: 'Hi,\n\nHere are the photos of the pipework behind the sink wall.\n\nDale',
    attachments: [{filename: 'photos.zip', content: EICAR}],
  };
}

export function createSpam() {
  return {
    from: {
      name: 'Domain Renewal Center',
      address: 'billing@renewal-center.example',
    },
    subject: 'FINAL NOTICE: your business listing expires today',
    text: 'Act now! Pay $289 within 24 hours to keep your business in our directory.',
    spamScore: 6,
  };
}

/** What the console can send. `createMessage({consoleUrl})` returns nodemailer's message fields. */
export const SAMPLES = {
  inquiry: {label: 'Inquiry', createMessage: createInquiry},
  attachment: {label: 'With a PDF', createMessage: createShippingNotice},
  photo: {label: 'With a photo', createMessage: createPhotoMessage},
  newsletter: {label: 'Newsletter', createMessage: createNewsletter},
  spam: {label: 'Spam', createMessage: createSpam},
  virus: {label: 'Virus', createMessage: createInfectedMessage},
};
