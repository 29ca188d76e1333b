.document-frame {
  padding: 20px;
  background: var(--surface-variant);

  iframe {
    display: block;
    width: 100%;
    max-width: 794px;
    margin: 0 auto;
    border: 0;
    border-radius: 4px;
    background: #ffffff;
    box-shadow: 0 1px 6px rgb(17 24 39 / 18%);
    color-scheme: light;
  }
}

.sale-total {
  color: var(--primary);
  font-size: 1.25rem;
  font-weight: 700;
}

.total-comparison {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 40px;
  margin-top: 8px;

  dt {
    font-size: 0.75rem;
  }

  dd {
    font-size: 1.0625rem;
    font-weight: 700;
  }
}
