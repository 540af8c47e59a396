// The library needs this polyfill to be loaded first.
import 'reflect-metadata';

export { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
