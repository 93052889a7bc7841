export { FirstScreen as default } from '../screens/shell/first-screen.tsx';
