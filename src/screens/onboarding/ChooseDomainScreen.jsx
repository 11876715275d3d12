import {connectedDomainSchema} from '@firmpost/common/schemas/domains';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import StepHeader from '../../components/StepHeader';
import SegmentedControl from '../../components/ui/SegmentedControl';
import {useConnectDomain} from '../../hooks/useDomains';
import {useForm} from '../../hooks/useForm';
import ConnectedDomainFields from '../domains/ConnectedDomainFields';
import FreeDomainFields from '../domains/FreeDomainFields';
import {useFreeDomainForm} from '../domains/useFreeDomainForm';

const SOURCES = ['free', 'connected'];

export default function ChooseDomainScreen() {
  const {t} = useTranslation();
  const [source, setSource] = useState('free');
  const freeForm = useFreeDomainForm();
  const connectDomain = useConnectDomain();
  const connectedForm = useForm({
    initialValues: {name: ''},
    schema: connectedDomainSchema,
    onSubmit: ({name}) => connectDomain.mutateAsync(name),
  });
  const isFree = source === 'free';

  return (
    <FormScreen
      form={isFree ? freeForm : connectedForm}
      isGuarded={false}
      header={
        <StepHeader
          step={2}
          title={t('onboarding.domain.title')}
          subtitle={t('onboarding.domain.subtitle')}
        />
      }
      submitLabel={isFree ? freeForm.submitLabel : t('domains.connect.submit')}>
      <SegmentedControl
        options={SOURCES.map(value => ({
          value,
          label: t(`onboarding.domain.${value}`),
        }))}
        value={source}
        onChange={setSource}
      />
      {isFree ? (
        <FreeDomainFields form={freeForm} />
      ) : (
        <ConnectedDomainFields form={connectedForm} />
      )}
    </FormScreen>
  );
}
