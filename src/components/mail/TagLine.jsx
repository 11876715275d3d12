import styled from 'styled-components/native';
import Stack from '../ui/Stack';
import Tag from '../ui/Tag';

/** The tags under a row's snippet. Entries of `tags` that are not Tag props are skipped. */
export default function TagLine({tags}) {
  const visibleTags = tags.filter(Boolean);
  if (visibleTags.length === 0) {
    return null;
  }
  return (
    <Line horizontal wrap>
      {visibleTags.map(tag => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Line>
  );
}

const Line = styled(Stack)`
  gap: 6px;
  margin-top: 6px;
`;
