import { renderWithProviders } from '../../test/renderWithProviders';
import { TextField } from './TextField';

test.each([
  ['title', 'Lab report'],
  ['multiline', 'Lab\nreport'],
])('a %s field reports pasted lines as %j', async (variant, expected) => {
  const onChangeText = jest.fn();
  const user = await renderWithProviders(<TextField label="Text" variant={variant} onChangeText={onChangeText} />);

  await user.typeText('Text', 'Lab\nreport');

  expect(onChangeText).toHaveBeenCalledWith(expected);
});
