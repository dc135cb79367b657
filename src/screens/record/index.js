import AddDocumentScreen from './AddDocumentScreen';

export default [{ name: 'AddDocument', component: AddDocumentScreen }];
