/** Demo products that share one picture in dev/public/demo-photos. */
interface DemoProductFamily {
  networkId: string;
  photoName: string;
  category: string;
  repurchaseDays: number | null;
  variants: [code: string, name: string, listPriceCents: number][];
}

export const DEMO_NETWORKS = [
  { id: 'aurora', name: 'Aurora', discountPct: 30 },
  { id: 'belavita', name: 'Belavita', discountPct: 25 },
  { id: 'casa-viva', name: 'Casa Viva', discountPct: 20 },
];

export const DEMO_PRODUCT_FAMILIES: DemoProductFamily[] = [
  {
    networkId: 'aurora',
    photoName: 'body-lotion',
    category: 'Corpo',
    repurchaseDays: 45,
    variants: [
      ['20418', 'Hidratante Castanha 400 ml', 6490],
      ['20419', 'Loção Firmadora Castanha', 7990],
      ['20420', 'Óleo de Banho Castanha', 8490],
      ['20421', 'Sabonete Líquido Castanha', 3690],
    ],
  },
  {
    networkId: 'aurora',
    photoName: 'shampoo',
    category: 'Cabelo',
    repurchaseDays: 45,
    variants: [
      ['21130', 'Shampoo Alecrim 300 ml', 3890],
      ['21131', 'Anticaspa Menta 300 ml', 4290],
      ['21132', 'Pré-Shampoo Detox', 4490],
      ['21133', 'Refil Shampoo Alecrim', 2990],
    ],
  },
  {
    networkId: 'aurora',
    photoName: 'conditioner',
    category: 'Cabelo',
    repurchaseDays: 45,
    variants: [
      ['21240', 'Condicionador Alecrim', 3890],
      ['21241', 'Ativador de Cachos 300 ml', 4690],
      ['21242', 'Leave-in Alecrim 150 ml', 3490],
      ['21243', 'Finalizador Antifrizz', 4190],
    ],
  },
  {
    networkId: 'aurora',
    photoName: 'hair-mask',
    category: 'Cabelo',
    repurchaseDays: 60,
    variants: [
      ['21350', 'Máscara Capilar Cupuaçu', 5490],
      ['21351', 'Banho de Brilho Capilar', 4990],
      ['21352', 'Tratamento Reconstrutor 250 g', 6990],
      ['21353', 'Umectação de Coco 250 g', 5290],
    ],
  },
  {
    networkId: 'aurora',
    photoName: 'night-cream',
    category: 'Rosto',
    repurchaseDays: 75,
    variants: [
      ['22510', 'Creme Noturno Renovador', 9890],
      ['22511', 'Antissinais Noite 45+', 11_990],
      ['22512', 'Gel Noturno Calmante', 7490],
      ['22513', 'Nutritivo Noturno Pele Seca', 8990],
    ],
  },
  {
    networkId: 'aurora',
    photoName: 'face-serum',
    category: 'Rosto',
    repurchaseDays: 75,
    variants: [
      ['22620', 'Sérum Vitamina C 30 ml', 8990],
      ['22621', 'Concentrado Clareador Vitamina C', 12_490],
      ['22622', 'Elixir Facial Vitamina C', 10_990],
      ['22623', 'Iluminador em Gotas Vitamina C', 6990],
    ],
  },
  {
    networkId: 'aurora',
    photoName: 'sunscreen',
    category: 'Rosto',
    repurchaseDays: 60,
    variants: [
      ['22730', 'Protetor Solar FPS 50', 7290],
      ['22731', 'Base Protetora FPS 50', 8290],
      ['22732', 'Fluido Solar Toque Seco FPS 50', 7990],
      ['22733', 'Loção Solar Infantil FPS 50', 6890],
    ],
  },
  {
    networkId: 'aurora',
    photoName: 'soap-box',
    category: 'Corpo',
    repurchaseDays: 30,
    variants: [
      ['20840', 'Sabonetes Lavanda', 3290],
      ['20841', 'Caixa de Sabonetes Lavanda com 8', 5490],
      ['20842', 'Esfoliante em Barra Lavanda', 2490],
      ['20843', 'Mini Sabonetes Lavanda', 1990],
    ],
  },
  {
    networkId: 'belavita',
    photoName: 'floral-cologne',
    category: 'Perfumaria',
    repurchaseDays: 105,
    variants: [
      ['50110', 'Colônia Flor de Ipê 100 ml', 15_000],
      ['50111', 'Água de Banho Flor de Ipê', 7990],
      ['50112', 'Eau de Parfum Flor de Ipê', 21_990],
      ['50113', 'Perfume Flor de Ipê Intenso', 18_990],
    ],
  },
  {
    networkId: 'belavita',
    photoName: 'woody-cologne',
    category: 'Perfumaria',
    repurchaseDays: 105,
    variants: [
      ['50220', 'Colônia Cedro 100 ml', 16_990],
      ['50221', 'Deo Parfum Cedro 75 ml', 19_990],
      ['50222', 'Miniatura Cedro 25 ml', 5990],
      ['50223', 'Pós-Barba Cedro', 6490],
    ],
  },
  {
    networkId: 'belavita',
    photoName: 'deodorant',
    category: 'Corpo',
    repurchaseDays: 40,
    variants: [
      ['51330', 'Desodorante Algodão', 2490],
      ['51331', 'Antitranspirante Algodão 72 h', 2990],
      ['51332', 'Roll-on Algodão Pele Sensível', 2690],
      ['51333', 'Trio de Desodorantes Algodão', 6490],
    ],
  },
  {
    networkId: 'belavita',
    photoName: 'hand-cream',
    category: 'Corpo',
    repurchaseDays: 60,
    variants: [
      ['51440', 'Creme de Mãos Pitanga', 3510],
      ['51441', 'Bálsamo para os Pés Pitanga', 3990],
      ['51442', 'Gel de Banho Pitanga', 3390],
      ['51443', 'Polpa Hidratante Pitanga', 4890],
    ],
  },
  {
    networkId: 'belavita',
    photoName: 'red-lipstick',
    category: 'Maquiagem',
    repurchaseDays: 150,
    variants: [
      ['52550', 'Batom Matte Rubi', 3990],
      ['52551', 'Lip Tint em Bastão Cereja', 3490],
      ['52552', 'Mini Batom Carmim', 2290],
      ['52553', 'Tinta Labial em Bastão Vinho', 4490],
    ],
  },
  {
    networkId: 'belavita',
    photoName: 'nude-lipstick',
    category: 'Maquiagem',
    repurchaseDays: 150,
    variants: [
      ['52660', 'Batom Cremoso Nude', 3990],
      ['52661', 'Hidratante Labial Rosé', 2790],
      ['52662', 'Protetor Labial com Cor Avelã', 2990],
      ['52663', 'Stick Multiuso Pêssego', 4990],
    ],
  },
  {
    networkId: 'casa-viva',
    photoName: 'food-container',
    category: 'Casa',
    repurchaseDays: null,
    variants: [
      ['80150', 'Pote Hermético 1,5 L', 4590],
      ['80151', 'Marmita Térmica 1,5 L', 6990],
      ['80152', 'Organizador de Geladeira 1,5 L', 3990],
      ['80153', 'Jogo de 3 Potes 1,5 L', 11_990],
    ],
  },
];
