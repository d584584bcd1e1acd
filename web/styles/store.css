@import './base.css';
@import './controls.css';
@import './layout.css';
@import './catalog.css';
@import './product.css';
@import './cart.css';
@import './checkout.css';
