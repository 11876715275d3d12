import {View} from 'react-native';
import RichTextEditor from '../../../../src/platform/RichTextEditor';

/** The real adapter on the library's browser build, which ignores `accessibilityLabel`. */
export default function FakeRichTextEditor({accessibilityLabel, ...props}) {
  return (
    <View role="group" aria-label={accessibilityLabel}>
      <RichTextEditor {...props} />
    </View>
  );
}
