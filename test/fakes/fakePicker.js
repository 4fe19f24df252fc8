import { Platform, TextInput } from 'react-native';

function Wheel({ value, onChange }) {
  return <TextInput aria-label="Wheel" value={value} onChangeText={onChange} />;
}

// Shaped like the real picker on each platform, so that both ways of picking are tested.
export const fakePicker = Platform.OS === 'android' ? { openDialog: jest.fn() } : { Wheel };
