import './src/utils/zodWithoutEval';
import {printerDriver} from '@steelyard/printer';
import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import App from './App';
import {setPrinterDriver} from './src/services/printer';

setPrinterDriver(printerDriver);

createRoot(document.getElementById('root')!).render(createElement(App));
