<section class="card">
  <h2>Who runs Waypace</h2>
  <p class="muted">
    {{ operator.name }}{% if operator.address %}, {{ operator.address }}{% endif %} is responsible
    for your data. Write to <a href="mailto:{{ operator.email }}">{{ operator.email }}</a>.
  </p>
  <p><a href="/privacy">Privacy notice</a> · <a href="/delete-account">Delete your account</a></p>
</section>
