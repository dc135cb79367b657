export const getBrand = () => 'TECNO';
export const getModel = () => 'TECNO KG5';
export const getVersion = () => '1.0.0';
