import {signatureSchema} from '@firmpost/common/schemas/signatures';
import sharp from 'sharp';
import {createAlias} from '../../../server/src/modules/aliases/index.js';
import {
  createSignature,
  uploadSignaturePhoto,
} from '../../../server/src/modules/signatures/index.js';
import {createTemplate} from '../../../server/src/modules/templates/index.js';
import {getSeededUsers} from '../company.js';

const PORTRAIT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="360" viewBox="0 0 100 100">
  <rect width="100" height="100" fill="#DDE8DC"/>
  <path d="M26 46c0-22 10-31 24-31s24 9 24 31c0 12 3 19 1 26H25c-2-7 1-14 1-26z" fill="#6B3F26"/>
  <path d="M12 100c2-18 16-25 38-25s36 7 38 25z" fill="#2C3D5B"/>
  <path d="M43 62h14v14c-3 7-11 7-14 0z" fill="#E2AE8A"/>
  <ellipse cx="50" cy="46" rx="18" ry="22" fill="#F2C6A5"/>
  <path d="M30 46c-1-18 8-26 20-26s21 8 20 26c-4-5-9-10-11-17-6 9-18 12-29 17z" fill="#6B3F26"/>
  <circle cx="43" cy="47" r="1.7" fill="#1E2B4F"/><circle cx="57" cy="47" r="1.7" fill="#1E2B4F"/>
  <path d="M44 56q6 6 12 0" fill="none" stroke="#B5533C" stroke-width="1.8" stroke-linecap="round"/>
</svg>`;

const TEMPLATES = [
  [
    'Book a site visit',
    'Measuring up for {project}',
    'I’d like to come and measure on {date}. It takes about an hour, and I’ll bring timber samples.',
  ],
  [
    'Deposit request',
    'Deposit for {project}',
    'To reserve your dates we ask for a 30% deposit, which is {amount}. We order the timber as soon as it arrives.',
  ],
  [
    'Caring for oak',
    'Looking after your new oak',
    'Wipe it with a damp cloth, keep hot pans off it, and give it a thin coat of hardwax oil once a year.',
  ],
];

export async function runSeedStep({context}) {
  const {maya} = await getSeededUsers(context);
  const photo = await uploadSignaturePhoto(context, maya.mailboxId, [
    await sharp(Buffer.from(PORTRAIT_SVG)).png().toBuffer(),
  ]);
  const links = [
    maya.address.split('@')[1],
    'instagram.com/harborpine.example',
  ];

  for (const fields of [
    {layout: 'classic', photoId: photo.id, links, isDefault: true},
    {layout: 'minimal'},
  ]) {
    const signature = {
      ...fields,
      name: maya.name,
      title: 'Founder, Harbor & Pine',
      phone: '+1 202 555 0142',
    };
    await createSignature(
      context,
      maya.mailboxId,
      signatureSchema.validateSync(signature),
    );
  }
  for (const [name, subject, text] of TEMPLATES) {
    await createTemplate(context, maya.mailboxId, {
      name,
      subject,
      bodyHtml: `<p>Hi {first name},</p><br><p>${text}</p><br><p>Maya</p>`,
    });
  }
  for (const localPart of ['hello', 'suppliers']) {
    await createAlias(context, maya, localPart);
  }
}
