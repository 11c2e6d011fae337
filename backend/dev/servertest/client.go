package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/internal/api"
)

// httpClient keeps no idle connection, which would delay a server's shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// Client calls the server as one person.
type Client struct {
	fixture.Person
	Token  string
	server *Server
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// RenewSession replaces the client's session with one that starts at the server's current time.
func (c *Client) RenewSession() {
	token, err := fixture.CreateToken(c.server.t.Context(), c.server.Deps, c.Person)
	require.NoError(c.server.t, err)
	c.Token = token
}

// On returns a client with the same session that calls another instance.
func (c *Client) On(server *Server) *Client {
	return &Client{Person: c.Person, Token: c.Token, server: server}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil, nil) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil, nil) }

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response { return c.sendJSON(http.MethodPost, path, body) }

// Put sends body as JSON.
func (c *Client) Put(path string, body any) Response { return c.sendJSON(http.MethodPut, path, body) }

// Upload posts a multipart form with fields and then a part named "file".
func (c *Client) Upload(path string, fields map[string]string, fileName string, content []byte) Response {
	t := c.server.t
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.Send(http.MethodPost, path, map[string]string{"Content-Type": form.FormDataContentType()}, &body)
}

func (c *Client) sendJSON(method, path string, body any) Response {
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.Send(method, path, map[string]string{"Content-Type": "application/json"}, bytes.NewReader(encoded))
}

// Send sends any request, adding the client's bearer token.
func (c *Client) Send(method, path string, headers map[string]string, body io.Reader) Response {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, body)
	require.NoError(t, err)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for name, value := range headers {
		request.Header.Set(name, value)
	}
	response, err := httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: content, t: t}
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Equal(r.t, 2, r.Status/100, "status %d: %s", r.Status, r.Body)
}

// RequireProblem fails the test unless the response is that problem, and returns the field it names.
func (r Response) RequireProblem(status int, code string) (field string) {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %s", r.Body)
	var details api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &details))
	require.Equal(r.t, code, details.Code, details.Detail)
	if details.Field == nil {
		return ""
	}
	return *details.Field
}

// Decode returns the JSON body of a successful response.
func Decode[T any](r Response) T {
	r.t.Helper()
	r.RequireSuccess()
	var value T
	require.NoError(r.t, json.Unmarshal(r.Body, &value))
	return value
}
