@media (max-width: 380px) {
  .offer .button {
    padding-inline: 10px;
    font-size: 0.875rem;
  }

  .price {
    font-size: 1.125rem;
  }
}

@media screen and (min-width: 900px) {
  :root {
    --gutter: 32px;
  }

  h1 {
    font-size: 3.5rem;
  }

  .site-header {
    padding-block: 24px;
  }

  .listing {
    display: grid;
    grid-template: 'gallery summary' auto 'gallery offer' 1fr 'details enquiry' auto / minmax(0, 1fr) 384px;
    gap: 0 48px;
    max-width: 1200px;
    margin: auto;
    padding: 0 var(--gutter);
  }

  .profile {
    display: contents;
  }

  .gallery {
    grid-area: gallery;
  }

  .main-photo {
    border-radius: 18px;
  }

  .thumbnails {
    margin: 0 -4px;
    padding: 12px 4px 4px;
  }

  .thumbnails a {
    width: 110px;
  }

  .summary {
    grid-area: summary;
    padding: 16px 0 0;
  }

  .short-pedigree {
    margin-top: 4px;
    font-size: 1.25rem;
  }

  .attributes {
    grid-template-columns: 1fr 1fr;
    gap: 18px;
    margin-top: 24px;
    padding: 22px 0;
  }

  .offer {
    position: static;
    grid-area: offer;
    align-content: start;
    gap: 16px 8px;
    padding: 22px 0 0;
    border: 0;
    background: none;
  }

  .price {
    width: 100%;
    font-size: 2.25rem;
  }

  .details {
    grid-area: details;
    gap: 40px;
    padding: 36px 0 0;
    font-size: 1.0625rem;
  }

  .enquiry {
    position: sticky;
    top: 24px;
    grid-area: enquiry;
    align-self: start;
    margin: 36px 0 0;
    padding: 24px;
  }
}

@media print {
  @page {
    margin: 12mm 14mm;
  }

  :root {
    --background: #fff;
    --gutter: 0px;
    font-size: 13px;
    print-color-adjust: exact;
  }

  .thumbnails,
  .videos,
  .button,
  .enquiry,
  .site-footer {
    display: none;
  }

  .profile {
    display: grid;
    grid-template: 'gallery summary' auto 'gallery offer' 1fr 'details details' auto / 58% 1fr;
    gap: 0 20px;
  }

  .gallery {
    grid-area: gallery;
  }

  .summary {
    padding: 0;
  }

  .attributes {
    grid-template-columns: 1fr 1fr;
    gap: 6px;
    padding: 8px 0;
  }

  .details {
    grid-area: details;
  }

  .offer {
    position: static;
    grid-area: offer;
    border: 0;
  }

  section {
    break-inside: avoid;
  }

  .print-only {
    display: block;
    color: var(--text-muted);
  }
}
