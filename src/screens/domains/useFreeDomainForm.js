import {freeDomainSchema} from '@firmpost/common/schemas/domains';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../../hooks/useAccount';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {
  useFreeDomainAvailability,
  useReserveFreeDomain,
} from '../../hooks/useDomains';
import {useForm} from '../../hooks/useForm';
import {suggestDomainLabel} from '../../utils/domainText';

const CHECK_DELAY_MS = 300;

/**
 * The form that reserves a free domain. Adds to `useForm`'s result the `availability` of the typed
 * name, and `selectedName`: that name, or the alternative chosen when it is taken.
 */
export function useFreeDomainForm({onReserved} = {}) {
  const {t} = useTranslation();
  const {account} = useProfile().data;
  const reserveDomain = useReserveFreeDomain();
  const [alternative, selectAlternative] = useState(null);
  const form = useForm({
    initialValues: {name: suggestDomainLabel(account.name)},
    schema: freeDomainSchema,
    onSubmit: reserveSelectedName,
  });

  const {name} = freeDomainSchema.cast(form.values);
  const isNameValid = freeDomainSchema.isValidSync({name});
  const isSettled = useDebouncedValue(name, CHECK_DELAY_MS) === name;
  const query = useFreeDomainAvailability(name, {
    enabled: isNameValid && isSettled,
  });
  const selectedName = query.data?.alternatives.includes(alternative)
    ? alternative
    : name;
  const canReserve = query.data?.available || selectedName !== name;

  async function reserveSelectedName() {
    try {
      const domain = await reserveDomain.mutateAsync(selectedName);
      onReserved?.(domain);
    } catch (error) {
      // Another account may have reserved the name since it was checked.
      query.refetch();
      throw error;
    }
  }

  return {
    ...form,
    availability: query.data,
    checkError: query.error,
    isChecking: isNameValid && query.isPending,
    selectedName,
    selectAlternative,
    submitLabel: canReserve
      ? t('domains.free.reserve', {name: selectedName})
      : t('domains.free.reserveEmpty'),
  };
}
