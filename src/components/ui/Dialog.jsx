import {ScrollView} from 'react-native';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {getColor, getRadius, getSpacing} from '../../theme';
import Button from './Button';
import FormError from './FormError';
import OfflineBanner from './OfflineBanner';
import Overlay from './Overlay';
import Stack from './Stack';
import Text from './Text';

/** Asks for confirmation. `children` go between the message and the buttons. */
export default function Dialog({
  isVisible,
  title,
  message,
  error,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  needsConnection = false,
  onConfirm,
  onClose,
  onHidden,
  children,
}) {
  const {t} = useTranslation();
  return (
    <Overlay
      isVisible={isVisible}
      position="center"
      onClose={onClose}
      onHidden={onHidden}>
      <Panel>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled">
          <Content gap="lg">
            <Stack gap="sm">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {Boolean(message) && (
                <Text variant="row" color="textSecondary">
                  {message}
                </Text>
              )}
            </Stack>
            {children}
            <FormError message={error} />
            {needsConnection && <OfflineBanner isInset={false} />}
            <Stack gap="sm">
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                isLoading={isLoading}
                needsConnection={needsConnection}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="secondary"
                onPress={onClose}
              />
            </Stack>
          </Content>
        </ScrollView>
      </Panel>
    </Overlay>
  );
}

const Panel = styled.View`
  flex-shrink: 1;
  margin: ${getSpacing('xxl')} ${getSpacing('xl')};
  border-radius: ${getRadius('dialog')};
  border-width: 1px;
  border-color: ${getColor('border')};
  background-color: ${getColor('surface')};
`;

const Content = styled(Stack)`
  padding: 20px;
`;
