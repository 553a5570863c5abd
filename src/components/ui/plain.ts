export { Text as PlainText, View } from 'react-native';
