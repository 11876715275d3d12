import {splitAddress} from '../../../server/src/mime/addresses.js';
import {createOwner, createTeammate} from '../../harness/factories.js';
import {DISPLAY_NAMES, LOGINS} from '../company.js';

function toUserOptions({email, password, role}) {
  const {localPart, domainName} = splitAddress(email);
  const [domainLabel] = domainName.split('.');
  return {
    email: `${localPart}@homemail.example`,
    password,
    role,
    localPart,
    domainLabel,
    displayName: DISPLAY_NAMES[localPart],
  };
}

export async function runSeedStep({context}) {
  const [ownerOptions, ...teammateOptions] = LOGINS.map(toUserOptions);
  const owner = await createOwner(context, {
    ...ownerOptions,
    businessName: 'Harbor & Pine',
  });
  for (const options of teammateOptions) {
    await createTeammate(context, owner, options);
  }
}
