import BirthDateScreen from './BirthDateScreen';
import CodeScreen from './CodeScreen';
import PinScreen from './PinScreen';
import SignInScreen from './SignInScreen';
import WelcomeScreen from './WelcomeScreen';

export default [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'SignIn', component: SignInScreen },
  { name: 'Code', component: CodeScreen },
  { name: 'BirthDate', component: BirthDateScreen },
  { name: 'Pin', component: PinScreen },
];
