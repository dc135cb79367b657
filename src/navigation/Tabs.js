import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import AppointmentsScreen from '@screens/appointments/AppointmentsScreen';
import InboxScreen from '@screens/chat/InboxScreen';
import DoctorsScreen from '@screens/doctors/DoctorsScreen';
import HomeScreen from '@screens/home/HomeScreen';
import RecordScreen from '@screens/record/RecordScreen';
import FloatingTabBar from './FloatingTabBar';
import PreparedTab from './PreparedTab';

const Tab = createBottomTabNavigator();

const drawBar = props => <FloatingTabBar {...props} />;
const drawTab = ({ children }) => <PreparedTab>{children}</PreparedTab>;

export default function Tabs() {
  return (
    <Tab.Navigator
      tabBar={drawBar}
      screenLayout={drawTab}
      screenOptions={{ headerShown: false, lazy: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Doctors" component={DoctorsScreen} />
      <Tab.Screen name="Appointments" component={AppointmentsScreen} />
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Record" component={RecordScreen} />
    </Tab.Navigator>
  );
}
