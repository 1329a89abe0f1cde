{% extends "web/base.html" %} {% block title %}{{ notice.title }}{% endblock %} {% block content %}
<h1 class="page-title">{{ notice.title }}</h1>
{% for section in notice.sections %}
<section class="card">
  <h2>{{ section.heading }}</h2>
  {% for paragraph in section.text.splitlines() if paragraph %}
  <p class="muted">{{ paragraph }}</p>
  {% endfor %}
</section>
{% endfor %} {% include "account/operator.html" %} {% endblock %}
