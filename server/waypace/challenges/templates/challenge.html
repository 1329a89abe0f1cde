{% extends "web/base.html" %} {% block title %}{{ challenge.name }}{% endblock %} {% block content
%}
<section class="card">
  <div>
    <h1>{{ challenge.name }}</h1>
    <p class="muted">Hosted by {{ creator_name }}</p>
  </div>
  <dl class="stats">
    <div>
      <dt>{{ "Together" if challenge.mode == "team" else "Each" }}</dt>
      <dd>{{ target }} <small>{{ unit_label }}</small></dd>
    </div>
  </dl>
  <p class="tag">
    {{ challenge.start_date.strftime("%-d %b %Y") }} to {{ challenge.end_date.strftime("%-d %b %Y")
    }}
  </p>
  <p class="muted">
    Members see one another's totals, private workouts included, and nothing else of them.
  </p>
  <a class="button" href="waypace://c/{{ challenge.invite_token }}">Open in Waypace</a>
  <p class="muted">New to Waypace? Install the app, sign up, and open this link again.</p>
</section>
{% endblock %}
