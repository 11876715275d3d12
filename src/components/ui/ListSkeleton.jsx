import styled from 'styled-components/native';
import RowGroup from './RowGroup';
import Skeleton from './Skeleton';
import SkeletonBlock from './SkeletonBlock';
import Stack from './Stack';

const LINE_WIDTHS = [
  ['46%', '72%', '94%'],
  ['34%', '58%', '94%'],
  ['54%', '80%', '94%'],
];

export default function ListSkeleton({rowCount = 4, lineCount = 2, style}) {
  const rows = Array.from({length: rowCount}, (_, index) =>
    LINE_WIDTHS[index % LINE_WIDTHS.length].slice(0, lineCount),
  );
  return (
    <Skeleton style={style}>
      <RowGroup>
        {rows.map((widths, index) => (
          <SkeletonRow key={index} horizontal gap="md">
            <SkeletonBlock width={40} height={40} />
            <Stack fill gap="sm">
              {widths.map(width => (
                <SkeletonBlock key={width} width={width} />
              ))}
            </Stack>
          </SkeletonRow>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const SkeletonRow = styled(Stack)`
  padding: 14px;
`;
