import styled from 'styled-components/native';
import {getColor, getRadius} from '../../theme';

/** `progress` is a fraction from 0 to 1. */
export default function ProgressBar({label, progress}) {
  const percent = Math.round(progress * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}>
      <Fill style={{width: `${percent}%`}} />
    </Track>
  );
}

const Track = styled.View`
  height: 4px;
  margin: 7px 0;
  overflow: hidden;
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('surfaceMuted')};
`;

const Fill = styled.View`
  flex: 1;
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('info')};
`;
