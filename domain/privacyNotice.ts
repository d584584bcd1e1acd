interface PrivacyNoticeSection {
  title: string;
  paragraphs: readonly string[];
}

/** Shown in the app and on the store function's public privacy page. */
export const PRIVACY_NOTICE_SECTIONS: readonly PrivacyNoticeSection[] = [
  {
    title: 'O que é o Freguesia',
    paragraphs: [
      'O Freguesia ajuda quem revende a cuidar de clientes, produtos, vendas e da própria loja na internet. É um aplicativo independente, sem ligação com as empresas de venda direta cujos produtos aparecem nele.',
      'Não vendemos dados, não mostramos anúncios e não usamos rastreadores.',
    ],
  },
  {
    title: 'O que guardamos de quem revende',
    paragraphs: [
      'Seu e-mail, seu nome, o link da sua loja e, se você informar, seu WhatsApp, sua cidade e sua chave Pix.',
      'O que você anota: clientes (nome, telefone, aniversário e observações), produtos, fotos, vendas, parcelas e pagamentos. Usamos esses dados só para o aplicativo funcionar para você. Outras contas não têm acesso a eles.',
      'Da agenda e da galeria do celular, só guardamos os contatos e as fotos que você escolher.',
    ],
  },
  {
    title: 'O que aparece na loja',
    paragraphs: [
      'Quem tem o link da loja vê seu nome, seu WhatsApp, se você informou, e os produtos que você colocou na loja, com foto e preço.',
      'Seus custos, seus descontos, seu e-mail, sua chave Pix e suas clientes nunca aparecem.',
    ],
  },
  {
    title: 'Se você fez um pedido em uma loja',
    paragraphs: [
      'Seu nome, seu telefone, seu recado e os produtos do pedido vão só para a pessoa dona da loja, no aplicativo e no e-mail dela. Para corrigir ou apagar esses dados, fale com ela.',
      'O carrinho, seu último pedido, seu nome e seu telefone também ficam no seu navegador, para facilitar a próxima compra. Eles somem quando você limpa os dados do navegador.',
    ],
  },
  {
    title: 'Assistente de IA',
    paragraphs: [
      'A assistente só funciona depois que você autoriza. Antes de autorizar, você vê o nome da empresa que recebe os dados.',
      'Enviamos só o primeiro nome das clientes, o que elas compraram e os nomes dos produtos do seu catálogo. Sobrenomes, telefones, observações, aniversários e sua chave Pix nunca são enviados. Você pode desligar a assistente no Perfil quando quiser.',
    ],
  },
  {
    title: 'Onde os dados ficam',
    paragraphs: [
      'Os dados ficam no Firebase, um serviço do Google, enquanto sua conta existir. Uma cópia fica no seu celular, para o aplicativo funcionar sem internet, e é apagada quando você sai da conta.',
      'Os códigos de acesso e os avisos de pedido passam por um serviço de envio de e-mail.',
    ],
  },
  {
    title: 'Seus direitos',
    paragraphs: [
      'Pela Lei Geral de Proteção de Dados (LGPD), você pode ver, corrigir, levar com você e apagar seus dados. No Perfil, você exporta clientes, vendas e parcelas em planilhas.',
    ],
  },
  {
    title: 'Como excluir sua conta',
    paragraphs: [
      'No aplicativo, abra o Perfil, toque em “Excluir conta” e confirme. Se você não tem mais o aplicativo, instale de novo em qualquer celular e entre com o mesmo e-mail.',
      'A exclusão apaga para sempre seu cadastro, suas clientes, vendas, pedidos, produtos e fotos, e tira sua loja do ar. Guardamos só o link da loja, para que ninguém se passe por você com um link antigo.',
    ],
  },
];
