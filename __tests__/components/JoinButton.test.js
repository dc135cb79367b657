import { render, screen } from '@testing-library/react-native';
import JoinButton from '@components/JoinButton';

jest.mock('@services/call/current', () => ({}));
jest.mock('@services/booking/attempts', () => ({}));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-01T08:00Z') }));
afterEach(() => jest.useRealTimers());

it.each([
  ['2027-03-01', 'Rejoindre dès 9 h 55'],
  ['2027-03-02', 'Rejoindre dès demain à 9 h 55'],
  ['2027-03-04', 'Rejoindre dès jeudi à 9 h 55'],
  ['2027-03-12', 'Rejoindre dès le 12 mars à 9 h 55'],
])('says when a call of %s opens', (day, label) => {
  const appointment = { mode: 'video', status: 'confirmed', startsAt: `${day}T10:00Z` };
  render(<JoinButton appointment={appointment} />);
  expect(screen.getByText(label)).toBeOnTheScreen();
});
