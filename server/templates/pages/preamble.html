{#- `base.html` continues this document. -#}
<!doctype html>
<html lang="{{ language.code() }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="theme-color" content="#F7F5F0" media="(prefers-color-scheme: light)">
<meta name="theme-color" content="#0D0E11" media="(prefers-color-scheme: dark)">
<meta name="description" content="{{ description }}">
<meta property="og:site_name" content="Consta">
<link rel="icon" href="data:image/svg+xml,{% filter urlencode %}{% include "pages/components/mark.html" %}{% endfilter %}">
<style>{{ self::STYLESHEET|safe }}</style>
{#- Rendering waits for the script, so that local times do not shift the layout. #}
<script type="module" blocking="render">{{ self::SCRIPT|safe }}</script>
