import AliasesScreen from '../screens/aliases/AliasesScreen';
import SignatureDesignerScreen from '../screens/signatures/SignatureDesignerScreen';
import SignaturesScreen from '../screens/signatures/SignaturesScreen';
import PreloadedTemplateScreen from '../screens/templates/PreloadedTemplateScreen';
import TemplateEditorScreen from '../screens/templates/TemplateEditorScreen';
import TemplatesScreen from '../screens/templates/TemplatesScreen';

export default [
  {name: 'Templates', component: TemplatesScreen},
  {name: 'PreloadedTemplate', component: PreloadedTemplateScreen},
  {name: 'TemplateEditor', component: TemplateEditorScreen},
  {name: 'Signatures', component: SignaturesScreen},
  {name: 'SignatureDesigner', component: SignatureDesignerScreen},
  {name: 'Aliases', component: AliasesScreen},
];
