import { showPage } from '../showPage.jsx';
import Clock from './Clock.jsx';
import Handset from './Handset.jsx';
import Inbox from './Inbox.jsx';
import Logins from './Logins.jsx';
import Shared from './Shared.jsx';
import Switches from './Switches.jsx';
import './layout.css';

showPage(
  <main className="desk">
    <div className="stack tools">
      <Logins />
      <Clock />
      <Inbox />
      <Switches />
    </div>
    <Handset />
    <Shared />
    <iframe
      className="doctor"
      title="The doctor’s page"
      src="./doctor.html"
      allow="camera; microphone; autoplay"
    />
  </main>,
);
