export { TripScreen as default } from '../../screens/trip-detail/trip-screen.tsx';
