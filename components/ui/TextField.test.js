import { render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTheme, ThemeContext } from '../../styles/theme';
import { TextField } from './TextField';

const THEME = createTheme({ isDark: false });

const buildField = (props) => (
  <ThemeContext value={THEME}>
    <TextField label="Depth" value="1" onChangeText={jest.fn()} {...props} />
  </ThemeContext>
);

it('keeps typed text while its value is still on the way', async () => {
  render(buildField());

  await userEvent.type(screen.getByLabelText('Depth'), '25');

  expect(screen.getByLabelText('Depth')).toHaveDisplayValue('125');
});

it('shows a new value in place of typed text', async () => {
  render(buildField());
  await userEvent.type(screen.getByLabelText('Depth'), '25');

  screen.rerender(buildField({ value: '' }));

  expect(screen.getByLabelText('Depth')).toHaveDisplayValue('');
});

it('announces its error to a screen reader', () => {
  render(buildField());

  screen.rerender(buildField({ error: 'Enter a number.' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a number.');
});
