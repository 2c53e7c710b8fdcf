import {registerRootComponent} from 'expo';

import App from './App';
import {createNativeServices} from './app/services/native/createNativeServices';

const services = createNativeServices();

registerRootComponent(() => <App services={services} />);
