export { Avatar } from '../media/Avatar';
