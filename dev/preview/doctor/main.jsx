import { showPage } from '../showPage.jsx';
import DoctorPage from './DoctorPage.jsx';
import './doctor.css';

showPage(<DoctorPage />);
