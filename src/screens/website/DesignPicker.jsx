import {WEBSITE_DESIGNS} from '@firmpost/common/schemas/websites';
import {useTranslation} from 'react-i18next';
import Svg, {Path, Rect} from 'react-native-svg';
import ThumbnailPicker from '../../components/ui/ThumbnailPicker';

const DRAWINGS = {
  studio: {
    lines: 'M14 20h24M14 29h17',
    shapes: 'M47 60V33a11 11 0 0 1 22 0v27z',
  },
  counsel: {lines: 'M21 35h38M29 44h22', shapes: 'M40 12a7 7 0 1 0 .01 0z'},
  bright: {
    lines: 'M14 15h46M14 24h30',
    shapes:
      'M16 38a11 11 0 1 0 .01 0zM28 60a22 22 0 0 1 22-22v22zM52 60V49a11 11 0 0 1 22 0v11z',
  },
  plain: {lines: 'M33 20h32M33 29h20', shapes: 'M23 0h1v60h-1zM23 42h57v1H23z'},
};

export default function DesignPicker(pickerProps) {
  const {t} = useTranslation();
  const options = Object.keys(WEBSITE_DESIGNS).map(design => ({
    value: design,
    label: t(`website.designs.${design}`),
    thumbnail: <DesignThumbnail design={design} />,
  }));
  return <ThumbnailPicker options={options} {...pickerProps} />;
}

function DesignThumbnail({design}) {
  const {background, foreground} = WEBSITE_DESIGNS[design];
  const {lines, shapes} = DRAWINGS[design];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 80 60"
      preserveAspectRatio="xMidYMid slice">
      <Rect width={80} height={60} fill={background} />
      <Path d={shapes} fill={foreground} />
      <Path
        d={lines}
        stroke={foreground}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
