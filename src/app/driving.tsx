export { DrivingScreen as default } from '../screens/driving/driving-screen.tsx';
