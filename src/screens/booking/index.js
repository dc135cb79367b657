import BookingScreen from './BookingScreen';
import CheckoutScreen from './CheckoutScreen';

export default [
  { name: 'Booking', component: BookingScreen },
  { name: 'Checkout', component: CheckoutScreen, options: { gestureEnabled: false } },
];
