{% extends "web/base.html" %} {% block title %}{{ title }}{% endblock %} {% block content %}
<section class="card message">
  <img src="/static/web/logo.svg" alt="" />
  <h1>{{ title }}</h1>
  <p class="muted">{{ message }}</p>
</section>
{% endblock %}
