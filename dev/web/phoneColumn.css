/* In a wide window the page is a phone-width column. Containment keeps modals, which are fixed, inside it. */
@media (min-width: 600px) {
  html {
    background: #282f3c;
  }

  html > body {
    width: 390px;
    margin: 0 auto;
    contain: paint;
    box-shadow: 0 0 48px rgb(0 0 0 / 40%);
  }
}
