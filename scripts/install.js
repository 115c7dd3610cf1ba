import { installPackages } from './setup/steps.js';

installPackages();
