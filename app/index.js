// Hermes has no Intl.PluralRules, by which i18next chooses a text's plural.
import 'intl-pluralrules';
import {printerDriver} from '@steelyard/printer';
import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {startCrashReports} from './src/services/crash';
import {setPrinterDriver} from './src/services/printer';

startCrashReports();
setPrinterDriver(printerDriver);

AppRegistry.registerComponent(name, () => App);
