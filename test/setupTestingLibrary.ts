import { configure } from '@testing-library/react-native';

// The default of one second makes findBy and waitFor fail on a loaded machine.
configure({ asyncUtilTimeout: 10_000 });
