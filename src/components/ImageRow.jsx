import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useImageUpload} from '../hooks/useImageUpload';
import {useIsOnline} from '../hooks/useIsOnline';
import {getRadius, getSize} from '../theme';
import RemoveButton from './ui/RemoveButton';
import Row from './ui/Row';
import Spinner from './ui/Spinner';
import TextButton from './ui/TextButton';

const NO_IMAGE = {id: null, url: null};

/** Chooses or removes one image. `upload` is a mutation; `onChange` gets its `{id, url}`. */
export default function ImageRow({title, imageUrl, upload, onChange}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const pickImage = useImageUpload(upload, onChange);

  const buttons = (
    <>
      <TextButton
        label={imageUrl ? t('common.change') : t('common.choose')}
        disabled={!isOnline}
        onPress={pickImage}
      />
      {imageUrl && (
        <RemoveButton name={title} onPress={() => onChange(NO_IMAGE)} />
      )}
    </>
  );
  return (
    <Row
      icon={imageUrl ? undefined : 'camera-outline'}
      leading={
        imageUrl && <Thumbnail resizeMode="contain" source={{uri: imageUrl}} />
      }
      title={title}
      trailing={upload.isPending ? <Spinner /> : buttons}
    />
  );
}

const Thumbnail = styled.Image`
  width: ${getSize('avatar')};
  height: ${getSize('avatar')};
  border-radius: ${getRadius('control')};
`;
