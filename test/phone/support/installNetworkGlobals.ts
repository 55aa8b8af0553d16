// Replaces Node's FormData with React Native's, and adds its XMLHttpRequest. Import this before axios, which looks for
// both when it loads.

import FormData from 'react-native/Libraries/Network/FormData';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('./mocks/networkingModule').networkingModule);

Object.assign(globalThis, { FormData, XMLHttpRequest });
