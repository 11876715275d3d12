/** Each block is a paragraph, or an array for a bulleted list. Ids follow the order, so add at the end. */
const TEMPLATE_TEXTS = [
  {
    name: 'Reply to an inquiry',
    subject: 'Your inquiry to {my business}',
    blocks: [
      'Thanks for getting in touch. This sounds like something we can help with. So that I can give you a useful answer, could you tell me:',
      [
        'what you’d like done',
        'when you need it',
        'the budget you have in mind, even roughly',
      ],
      'If it’s easier to talk it through, send me your number and a good time to call.',
    ],
  },
  {
    name: 'Send a quote',
    subject: 'Your quote for {project}',
    blocks: [
      'Thanks for taking me through {project}. The full quote is attached. In short:',
      [
        '<b>Price:</b> {amount}',
        '<b>Earliest start:</b> {start date}',
        '<b>Quote valid until:</b> {expiry date}',
      ],
      'To go ahead, just reply and I’ll hold the date. If anything isn’t quite what you had in mind, I’m happy to adjust it.',
    ],
  },
  {
    name: 'Follow up on a quote',
    subject: 'Any questions about your quote?',
    blocks: [
      'Have you had a chance to look at the quote for {project}? If the price, scope or timing is in the way, tell me and I’ll see what can change.',
      'And if your plans have moved on, that’s fine too. A one-line reply helps me plan.',
    ],
  },
  {
    name: 'Send an invoice',
    subject: 'Invoice {invoice number} from {my business}',
    blocks: [
      'Thank you for your business. Invoice {invoice number} is attached, with the payment details.',
      ['<b>Amount:</b> {amount}', '<b>Due:</b> {due date}'],
      'If it should go to someone else, or needs a purchase order number, let me know and I’ll reissue it.',
    ],
  },
  {
    name: 'Payment reminder',
    subject: 'Reminder: invoice {invoice number}',
    blocks: [
      'A quick reminder that invoice {invoice number} for {amount} was due on {due date}. I’ve attached another copy in case it went astray.',
      'Could you let me know when to expect it? If you’ve already paid, thank you, and please ignore this.',
    ],
  },
  {
    name: 'Overdue invoice',
    subject: 'Overdue: invoice {invoice number}',
    blocks: [
      'Invoice {invoice number} for {amount} is still unpaid. Please settle it by <b>{final date}</b>.',
      'If there’s a problem with the invoice, or paying in full is difficult right now, reply today so that we can agree on a plan.',
    ],
  },
  {
    name: 'Payment received',
    subject: 'Payment received, thank you',
    blocks: [
      'Your payment of {amount} has arrived, and invoice {invoice number} is now settled. Thank you.',
      'If you need a receipt for your records, I’ll gladly send one.',
    ],
  },
  {
    name: 'Introduce your business',
    subject: 'An introduction from {my business}',
    blocks: [
      'I’m {my name} from {my business}. I’m writing because {reason for writing}.',
      'We help people with {what you do}, and I think we could do the same for you. Would a 15-minute call next week be useful? If not, no need to reply.',
    ],
  },
  {
    name: 'Ask for a meeting',
    subject: 'Time to talk about {topic}?',
    blocks: [
      'Could we take half an hour to go over {topic}? Either of these works for me:',
      ['{first option}', '{second option}'],
      'If neither suits, suggest a time and I’ll do my best to fit it in.',
    ],
  },
  {
    name: 'After a meeting',
    subject: 'Next steps for {project}',
    blocks: [
      'Thanks for your time today. Here’s what I took away:',
      [
        '<b>We agreed:</b> {decision}',
        '<b>I will:</b> {my next step}',
        '<b>You will:</b> {their next step}',
      ],
      'Tell me if I’ve missed anything. Otherwise you’ll hear from me by {date}.',
    ],
  },
  {
    name: 'Confirm an order',
    subject: 'Your order with {my business} is confirmed',
    blocks: [
      'Thank you for your order. Please check that these details are right:',
      [
        '<b>Order:</b> {items}',
        '<b>Total:</b> {amount}',
        '<b>Expected:</b> {delivery date}',
      ],
      'I’ll write again when it’s on its way.',
    ],
  },
  {
    name: 'Apologize for a delay',
    subject: 'A new date for {project}',
    blocks: [
      'I’m sorry to say that {project} is running late because {reason}. The new date is <b>{new date}</b>.',
      'I know you’ve planned around this. If the change causes a problem, tell me and we’ll work something out.',
    ],
  },
  {
    name: 'Decline politely',
    subject: 'About {project}',
    blocks: [
      'Thank you for thinking of {my business}. We aren’t able to take on {project}, and I’d rather tell you now than keep you waiting.',
      'I hope it goes well, and that we get another chance to work together.',
    ],
  },
  {
    name: 'Ask for a review',
    subject: 'How did we do?',
    blocks: [
      'It was a pleasure working with you. If you’re happy with the result, would you leave us a short review? It makes a real difference to a small business: {review link}',
      'And if anything fell short, please tell me so that I can put it right.',
    ],
  },
];

function renderBlock(block) {
  return Array.isArray(block)
    ? `<ul>${block.map(item => `<li>${item}</li>`).join('')}</ul>`
    : `<p>${block}</p>`;
}

/** The editor shows a paragraph as a line, and a bare `<br>` as a blank line. */
function renderBody(blocks) {
  const html = ['Hi {first name},', ...blocks, 'Kind regards,']
    .map(renderBlock)
    .join('<br>');
  return `${html}<p>{my name}</p>`;
}

export const PRELOADED_TEMPLATES = TEMPLATE_TEXTS.map(
  ({name, subject, blocks}, index) => ({
    id: `00000000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`,
    preloaded: true,
    name,
    subject,
    bodyHtml: renderBody(blocks),
  }),
);
