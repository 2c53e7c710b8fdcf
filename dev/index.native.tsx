import {registerRootComponent} from 'expo';

import App from '../App';
import {createNativeServices} from '../app/services/native/createNativeServices';
import {createFakeBilling} from './fakes/fakeBilling';

/** The backup server that `npm run dev` starts. Android reaches it after `adb reverse tcp:8788 tcp:8788`. */
const LOCAL_BACKUP_SERVER_URL = 'http://127.0.0.1:8788';

const services = {
  ...createNativeServices(
    process.env.EXPO_PUBLIC_BACKUP_SERVER_URL ?? LOCAL_BACKUP_SERVER_URL,
  ),
  billing: createFakeBilling(),
};

registerRootComponent(() => <App services={services} />);
