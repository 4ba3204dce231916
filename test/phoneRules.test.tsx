import { render } from '@testing-library/react-native';
import { Pressable, Text, View } from 'react-native';
import { phoneFaults } from './phoneRules';

const faultsOf = element => phoneFaults(render(element).toJSON());

test('a count that leaks from a condition is text outside <Text>', () => {
  expect(faultsOf(<View>{[].length && <Text>Some</Text>}</View>)).toEqual(['"0" is outside <Text>']);
});

test('a button inside a button is out of VoiceOver’s reach, and one beside it is not', () => {
  const edit = <Pressable aria-label="Edit" onPress={() => {}} />;
  expect(faultsOf(<Pressable>{edit}</Pressable>)).toEqual([expect.stringContaining('cannot reach "Edit"')]);
  expect(faultsOf(<View>{edit}</View>)).toEqual([]);
});
