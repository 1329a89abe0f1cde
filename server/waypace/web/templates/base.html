<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#171A21" />
    <title>{% block title %}{% endblock %} · Waypace</title>
    <link rel="icon" href="/static/web/logo.svg" />
    <link rel="stylesheet" href="/static/web/page.css" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <img src="/static/web/logo.svg" alt="" width="30" height="30" />
      Waypace
    </header>
    <main>
      {% block map %}{% endblock %}
      <div class="cards">{% block content %}{% endblock %}</div>
    </main>
  </body>
</html>
