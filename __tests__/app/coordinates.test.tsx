import { screen } from '@testing-library/react-native';
import { tap, usedPhone } from '../support/app';
import { openEmergency } from '../support/emergency';

test.each([
  ['Brest', 48.39, -4.49, '48.39000° north', '4.49000° west'],
  ['Réunion', -20.88, 55.45, '20.88000° south', '55.45000° east'],
])(
  'in %s, "Where am I?" gives the right compass points',
  async (_, lat, lon, latitude, longitude) => {
    const phone = usedPhone();
    phone.location.moveTo({ lat, lon, accuracy: 12, takenAt: Date.now() });
    await openEmergency(phone);
    await tap('Other numbers');
    await tap('Where am I?');
    expect(screen.getByText(latitude)).toBeOnTheScreen();
    expect(screen.getByText(longitude)).toBeOnTheScreen();
  },
);
