export {FeedOverview} from './components/FeedOverview';
