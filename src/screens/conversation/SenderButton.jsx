import Avatar from '../../components/ui/Avatar';
import Touchable from '../../components/ui/Touchable';
import {getDisplayName} from '../../utils/conversations';
import {useContactAction} from './useContactAction';

/** The sender's avatar. On received mail, it opens their contact view. */
export default function SenderButton({message}) {
  const action = useContactAction(message);
  const {state, fromAddress} = message;
  const avatar = (
    <Avatar address={fromAddress} name={getDisplayName(message, fromAddress)} />
  );

  if (state !== 'received' || !action) {
    return avatar;
  }
  return (
    <Touchable hitSlop={6} label={action.label} onPress={action.onPress}>
      {avatar}
    </Touchable>
  );
}
