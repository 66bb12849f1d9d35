import { registerApp } from './src/root/registerApp';
import { createProductionServices } from './src/services/productionServices';

registerApp(createProductionServices());
