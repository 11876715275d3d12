import {Text, View} from 'react-native';
import {convertHtmlToText} from './htmlText';

/** Shows the document's text, and keeps every prop on the host view for tests to read or fire. */
export default function FakeWebView(props) {
  return (
    <View {...props}>
      <Text>{convertHtmlToText(props.source.html ?? '')}</Text>
    </View>
  );
}
