import { Text, View } from 'react-native';

import { renderWithTextGuard } from './support/textGuard';

it('logs an error for a string outside <Text> only', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  renderWithTextGuard(
    <View>
      <Text>inside</Text>
      {0}
    </View>,
  );
  expect(logError.mock.calls).toEqual([['the string "0" is rendered outside <Text>']]);
});
