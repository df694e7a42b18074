"""Traffic: drivers' samples, and the live and typical speeds derived from them."""
