import styled from 'styled-components/native';
import Stack from './Stack';

/** A line of TextButtons inside a Notice, aligned with its text. */
export default function NoticeActions({children}) {
  return (
    <Line horizontal wrap>
      {children}
    </Line>
  );
}

const Line = styled(Stack)`
  column-gap: 20px;
  margin: -12px 0 0 26px;
`;
