export const IMAP_PROVIDERS = [
  {
    name: 'Gmail',
    host: 'imap.gmail.com',
    domains: ['gmail.com', 'googlemail.com'],
  },
  {
    name: 'iCloud',
    host: 'imap.mail.me.com',
    domains: ['icloud.com', 'me.com', 'mac.com'],
  },
  {
    name: 'Yahoo',
    host: 'imap.mail.yahoo.com',
    domains: ['yahoo.com', 'ymail.com'],
  },
  {name: 'Fastmail', host: 'imap.fastmail.com', domains: ['fastmail.com']},
];

export function findProviderByAddress(address) {
  const [, domain] = address.trim().toLowerCase().split('@');
  return IMAP_PROVIDERS.find(({domains}) => domains.includes(domain));
}
